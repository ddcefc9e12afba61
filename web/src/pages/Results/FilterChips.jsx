import {
  selectActiveCategory,
  selectCategoryChips,
} from '@huelark/core/search/selectors';
import {chooseCategory} from '@huelark/core/search/thunks';
import {DEPARTMENTS} from '@huelark/core/settings/departments';
import {selectDepartment} from '@huelark/core/settings/slice';
import {chooseDepartment} from '@huelark/core/settings/thunks';
import {ChevronDown} from 'lucide-react';
import {useDispatch, useSelector} from 'react-redux';

import styles from './FilterChips.module.css';

export default function FilterChips() {
  const dispatch = useDispatch();
  const department = useSelector(selectDepartment);
  const chips = useSelector(selectCategoryChips);
  const activeCategory = useSelector(selectActiveCategory);

  return (
    <div aria-label="Filters" className={styles.chips} role="group">
      <div className={styles.department}>
        <select
          aria-label="Shopping for"
          className={styles.chip}
          data-selected={department !== 'everyone'}
          onChange={event => dispatch(chooseDepartment(event.target.value))}
          value={department}>
          {DEPARTMENTS.map(({slug, name}) => (
            <option key={slug} value={slug}>
              {name}
            </option>
          ))}
        </select>
        <ChevronDown size={16} />
      </div>
      {chips.map(({slug, name}) => (
        <button
          aria-pressed={slug === activeCategory}
          className={styles.chip}
          key={name}
          onClick={() => dispatch(chooseCategory(slug))}>
          {name}
        </button>
      ))}
    </div>
  );
}
