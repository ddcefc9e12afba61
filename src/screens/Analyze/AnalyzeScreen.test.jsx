import {ANALYSIS_TIMEOUT_MS} from '@huelark/core/analysis/saga';
import {CONSENT_NOTE} from '@huelark/core/analysis/text';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {advanceTime, flushUpdates} from '../../testing/advanceTime';
import {pressAndroidBack, testOnAndroid} from '../../testing/androidBack';
import {getButton} from '../../testing/queries';
import {renderRoute} from '../../testing/renderRoute';

/** Starts an upload that gets no reply. Later uploads succeed. */
async function startPendingUpload() {
  const app = await renderRoute('Analyze');
  app.api.handlers['/analysis'] = jest
    .fn(app.api.handlers['/analysis'])
    .mockReturnValueOnce(new Promise(() => {}));
  await app.pressByName('Choose photo');
  return {...app, request: app.api.getRequests('/analysis')[0]};
}

async function openCamera() {
  const app = await renderRoute('Analyze');
  await app.pressByName('Take selfie');
  fireEvent(screen.getByTestId('camera'), 'ready');
  return app;
}

describe('form', () => {
  test('shows the consent note before a photo is chosen', async () => {
    await renderRoute('Analyze');

    expect(screen.getByText(CONSENT_NOTE)).toBeOnTheScreen();
  });

  test('sends nothing when the picker is canceled', async () => {
    const {api, pressByName, services} = await renderRoute('Analyze');
    services.photoLibrary.pickPhoto.mockResolvedValue(null);

    await pressByName('Choose photo');

    expect(api.getRequests('/analysis')).toEqual([]);
    expect(getButton('Choose photo')).toBeEnabled();
  });

  test('links to Settings when photo access is denied', async () => {
    const {pressByName, services} = await renderRoute('Analyze');
    services.photoLibrary.pickPhoto.mockRejectedValue({
      code: 'permission_denied',
    });

    await pressByName('Choose photo');

    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
    expect(getButton('Open Settings')).toBeOnTheScreen();
  });

  test('deletes a photo that arrives after the screen has closed', async () => {
    const {pressByName, services} = await renderRoute('Analyze');
    let resolvePhoto;
    services.photoLibrary.pickPhoto.mockReturnValue(
      new Promise(resolve => (resolvePhoto = resolve)),
    );
    await pressByName('Choose photo');
    await pressByName('Close');

    await act(async () => resolvePhoto({uri: 'file:///late.jpg'}));

    expect(services.files.deleteFile).toHaveBeenCalledWith('file:///late.jpg');
    expect(services.images.compressPhoto).not.toHaveBeenCalled();
  });
});

describe('camera', () => {
  test.each([
    ['Me', 'Take selfie', 'front'],
    ['A friend', 'Take photo', 'back'],
  ])('for "%s", "%s" opens the %s camera', async (subject, label, facing) => {
    const {pressByName} = await renderRoute('Analyze');

    await pressByName(subject, 'radio');
    await pressByName(label);

    expect(screen.getByTestId('camera')).toHaveProp('facing', facing);
  });

  test('disables the shutter until the camera is ready', async () => {
    const {pressByName} = await renderRoute('Analyze');

    await pressByName('Take selfie');

    expect(getButton('Take photo')).toBeDisabled();
  });

  testOnAndroid('returns to the form with the back button', async () => {
    await openCamera();

    await pressAndroidBack();

    expect(screen.getByText('Who is it for?')).toBeOnTheScreen();
  });

  test('switches to the other camera', async () => {
    const {pressByName} = await openCamera();

    await pressByName('Switch camera');

    expect(screen.getByTestId('camera')).toHaveProp('facing', 'back');
  });

  test('explains and reports a failed capture', async () => {
    const {pressByName, services} = await openCamera();
    const error = new Error('Capture failed');
    services.Camera.takePhoto.mockRejectedValue(error);

    await pressByName('Take photo');

    expect(screen.getByText('The camera isn’t available')).toBeOnTheScreen();
    expect(services.crashReporter.recordError).toHaveBeenCalledWith(error);
  });

  test('deletes a capture that finishes after the camera has closed', async () => {
    const {pressByName, services} = await openCamera();
    let resolvePhoto;
    services.Camera.takePhoto.mockReturnValue(
      new Promise(resolve => (resolvePhoto = resolve)),
    );
    await pressByName('Take photo');
    await pressByName('Close camera');

    await act(async () => resolvePhoto({uri: 'file:///late.jpg'}));

    expect(services.files.deleteFile).toHaveBeenCalledWith('file:///late.jpg');
    expect(services.images.compressPhoto).not.toHaveBeenCalled();
  });
});

describe('upload', () => {
  test.each([
    [0.4, '40% sent'],
    [1, 'Reading the colors'],
  ])('shows upload progress %d as "%s"', async (fraction, expectedText) => {
    const {request} = await startPendingUpload();

    await act(async () => request.onProgress(fraction));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('does not advance without upload progress', async () => {
    await startPendingUpload();

    await advanceTime(ANALYSIS_TIMEOUT_MS / 2);

    expect(screen.getByText('0% sent')).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Close'])('aborts the upload on %s', async name => {
    const {pressByName, request} = await startPendingUpload();

    await pressByName(name);

    expect(request.signal.aborted).toBe(true);
  });

  test('succeeds on Retry after the timeout', async () => {
    const {pressByName} = await startPendingUpload();
    await advanceTime(ANALYSIS_TIMEOUT_MS);

    await pressByName('Retry');

    expect(screen.getByText('Your palette')).toBeOnTheScreen();
  });

  test('disables Retry offline', async () => {
    const {services} = await startPendingUpload();
    await advanceTime(ANALYSIS_TIMEOUT_MS);

    act(() => services.network.setIsOnline(false));
    await flushUpdates();

    expect(getButton('Retry')).toBeDisabled();
  });

  test('offers no Retry for an unreadable photo', async () => {
    const {pressByName, services} = await renderRoute('Analyze');
    services.images.compressPhoto.mockRejectedValue(new Error('Corrupt file'));

    await pressByName('Choose photo');

    expect(getButton('Choose photo')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  test('analyzes another photo directly from the failure', async () => {
    const {pressByName, services} = await renderRoute('Analyze');
    services.images.compressPhoto.mockRejectedValueOnce(
      new Error('Corrupt file'),
    );
    await pressByName('Choose photo');

    await pressByName('Choose photo');

    expect(screen.getByText('Your palette')).toBeOnTheScreen();
  });

  test('keeps the name for the next photo', async () => {
    const {api, pressByName, user} = await renderRoute('Analyze');
    api.isReachable = false;
    await user.type(screen.getByLabelText('Name (optional)'), 'Mom');

    await pressByName('Choose photo');
    await pressByName('Try another photo');

    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Mom');
  });
});
