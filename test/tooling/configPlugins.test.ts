import withLeftToRightLayout from '../../plugins/withLeftToRightLayout';

test('withLeftToRightLayout disables right-to-left support in the Android manifest', async () => {
  const application = { $: { 'android:name': '.MainApplication', 'android:supportsRtl': 'true' } };
  const { mods } = withLeftToRightLayout({});
  await mods.android.manifest({
    modRequest: {},
    modResults: { manifest: { application: [application] } },
  });
  expect(application.$['android:supportsRtl']).toBe('false');
});
