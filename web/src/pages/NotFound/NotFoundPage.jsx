import {MAX_COLOR_COUNT} from '@huelark/core/links/shareLink';
import {Unlink} from 'lucide-react';
import {useRoute} from 'wouter';

import Button from '../../components/Button';
import StateMessage from '../../components/StateMessage';
import usePageTitle from '../../navigation/usePageTitle';

const INVALID_LINK = {
  title: 'That color link isn’t valid',
  message: `It may have been cut short, or hold more than ${MAX_COLOR_COUNT} colors.`,
};
const UNKNOWN_PAGE = {
  title: 'We can’t find that page',
  message: 'The address may be mistyped.',
};

export default function NotFoundPage() {
  const [isColorLink] = useRoute('/c/*');
  const text = isColorLink ? INVALID_LINK : UNKNOWN_PAGE;
  usePageTitle(text.title);

  return (
    <StateMessage heading="h1" icon={Unlink} isError {...text}>
      <Button href="/pick">Pick a color</Button>
    </StateMessage>
  );
}
