import {FEEDBACK_PROMPT} from '@huelark/core/feedback/text';
import {PRIVACY_NOTES} from '@huelark/core/settings/privacyNote';

import FeedbackForm from './FeedbackForm';
import FilterSections from './FilterSections';
import Section from './Section';
import {version} from '../../../package.json';
import Page from '../../components/Page';

export default function SettingsPage() {
  return (
    <Page title="Settings">
      <FilterSections />
      <Section description={FEEDBACK_PROMPT} title="Feedback">
        <FeedbackForm />
      </Section>
      <Section title="Privacy">
        {Object.values(PRIVACY_NOTES).map(({title, text}) => (
          <div key={title}>
            <h3>{title}</h3>
            <p className="secondary">{text}</p>
          </div>
        ))}
        <p className="caption">Huelark {version}</p>
      </Section>
    </Page>
  );
}
