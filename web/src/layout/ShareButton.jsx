import {getTextColor} from '@huelark/core/color/contrast';
import {createShareUrl} from '@huelark/core/links/shareLink';
import {Share} from 'lucide-react';
import {useState} from 'react';

import Dialog from '../components/Dialog';
import IconButton from '../components/IconButton';
import Swatch from '../components/Swatch';
import TextField from '../components/TextField';
import useShowToast from '../components/useShowToast';

const TITLE = 'Share these colors';

/** Tries Web Share, then the clipboard, then shows the link for copying by hand. */
export default function ShareButton({colors}) {
  const [isLinkShown, setIsLinkShown] = useState(false);
  const showToast = useShowToast();
  const url = createShareUrl(location.origin, colors);

  async function copyLink() {
    try {
      await navigator.clipboard.writeText(url);
      showToast({message: 'Link copied'});
    } catch {
      setIsLinkShown(true);
    }
  }

  async function shareLink() {
    try {
      await navigator.share({url, title: document.title});
    } catch (error) {
      if (error.name !== 'AbortError') {
        await copyLink();
      }
    }
  }

  return (
    <>
      <IconButton label={TITLE} onClick={shareLink}>
        <Swatch colorHex={colors[0]} size={28}>
          <Share color={getTextColor(colors[0])} size={15} />
        </Swatch>
      </IconButton>
      {isLinkShown && (
        <Dialog onClose={() => setIsLinkShown(false)} title={TITLE}>
          <TextField
            label="Copy this link"
            onFocus={event => event.target.select()}
            readOnly
            value={url}
          />
        </Dialog>
      )}
    </>
  );
}
