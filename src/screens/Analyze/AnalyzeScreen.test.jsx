import {ANALYSIS_TIMEOUT_MS} from '@huelark/core/analysis/saga';
import {CONSENT_NOTE} from '@huelark/core/analysis/text';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {advanceTime, flushUpdates} from '../../testing/advanceTime';
import {renderRoute} from '../../testing/renderRoute';

const getButton = name => screen.getByRole('button', {name});

/** Starts an upload that gets no reply. Later uploads succeed. */
async function startPendingUpload() {
  const app = await renderRoute('Analyze');
  app.api.handlers['/analysis'] = jest
    .fn(app.api.handlers['/analysis'])
    .mockReturnValueOnce(new Promise(() => {}));
  await app.press('Choose photo');
  return {...app, request: app.api.getRequests('/analysis')[0]};
}

async function openCamera() {
  const app = await renderRoute('Analyze');
  await app.press('Take selfie');
  fireEvent(screen.getByTestId('camera'), 'ready');
  return app;
}

describe('form', () => {
  test('shows the consent note before a photo is chosen', async () => {
    await renderRoute('Analyze');

    expect(screen.getByText(CONSENT_NOTE)).toBeOnTheScreen();
  });

  test('sends nothing when the picker is canceled', async () => {
    const {api, press, services} = await renderRoute('Analyze');
    services.photoLibrary.pickPhoto.mockResolvedValue(null);

    await press('Choose photo');

    expect(api.getRequests('/analysis')).toEqual([]);
    expect(getButton('Choose photo')).toBeEnabled();
  });

  test('links to Settings when photo access is denied', async () => {
    const {press, services} = await renderRoute('Analyze');
    services.photoLibrary.pickPhoto.mockRejectedValue({
      code: 'permission_denied',
    });

    await press('Choose photo');

    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
    expect(getButton('Open Settings')).toBeOnTheScreen();
  });

  test('deletes a photo that arrives after the screen has closed', async () => {
    const {press, services} = await renderRoute('Analyze');
    let resolvePhoto;
    services.photoLibrary.pickPhoto.mockReturnValue(
      new Promise(resolve => (resolvePhoto = resolve)),
    );
    await press('Choose photo');
    await press('Close');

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
    const {press} = await renderRoute('Analyze');

    await press(subject, 'radio');
    await press(label);

    expect(screen.getByTestId('camera')).toHaveProp('facing', facing);
  });

  test('disables the shutter until the camera is ready', async () => {
    const {press} = await renderRoute('Analyze');

    await press('Take selfie');

    expect(getButton('Take photo')).toBeDisabled();
  });

  test('switches to the other camera', async () => {
    const {press} = await openCamera();

    await press('Switch camera');

    expect(screen.getByTestId('camera')).toHaveProp('facing', 'back');
  });

  test('explains and reports a failed capture', async () => {
    const {press, services} = await openCamera();
    const error = new Error('Capture failed');
    services.Camera.takePhoto.mockRejectedValue(error);

    await press('Take photo');

    expect(screen.getByText('The camera isn’t available')).toBeOnTheScreen();
    expect(services.crashReporter.recordError).toHaveBeenCalledWith(error);
  });

  test('deletes a capture that finishes after the camera has closed', async () => {
    const {press, services} = await openCamera();
    let resolvePhoto;
    services.Camera.takePhoto.mockReturnValue(
      new Promise(resolve => (resolvePhoto = resolve)),
    );
    await press('Take photo');
    await press('Close camera');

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
    const {press, request} = await startPendingUpload();

    await press(name);

    expect(request.signal.aborted).toBe(true);
  });

  test('succeeds on Retry after the timeout', async () => {
    const {press} = await startPendingUpload();
    await advanceTime(ANALYSIS_TIMEOUT_MS);

    await press('Retry');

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
    const {press, services} = await renderRoute('Analyze');
    services.images.compressPhoto.mockRejectedValue(new Error('Corrupt file'));

    await press('Choose photo');

    expect(getButton('Try another photo')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  test('keeps the name for the next photo', async () => {
    const {press, services, user} = await renderRoute('Analyze');
    services.images.compressPhoto.mockRejectedValue(new Error('Corrupt file'));
    await user.type(screen.getByLabelText('Name (optional)'), 'Mom');

    await press('Choose photo');
    await press('Try another photo');

    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Mom');
  });
});
