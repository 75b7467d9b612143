# The default build would install packages in watch/, but they belong in the parent directory.
build:
  name: Wear OS
  steps:
    - eas/checkout
    - run: npm ci --prefix ..
    - run: npx expo prebuild --platform android --no-install
    - eas/inject_android_credentials
    - eas/configure_android_version
    - eas/run_gradle
    - eas/find_and_upload_build_artifacts
