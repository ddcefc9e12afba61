import {ChevronRight} from 'lucide-react';

import styles from './ToolButton.module.css';
import Pressable from '../../components/Pressable';

export default function ToolButton({icon, title, description, ...props}) {
  return (
    <Pressable className={styles.button} {...props}>
      <span className={styles.icon}>{icon}</span>
      <span className={styles.text}>
        <strong>{title}</strong>
        <span className="caption">{description}</span>
      </span>
      <ChevronRight className="secondary" size={20} />
    </Pressable>
  );
}
