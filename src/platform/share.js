import Share from 'react-native-share';

/** Resolves when the system share sheet closes, whether or not anything was shared. */
export async function shareLink({url, title}) {
  // `title` heads Android's chooser; `subject` prefills an email.
  await Share.open({url, title, subject: title, failOnCancel: false});
}
