#!/bin/bash
# Xcode build phase: adds the parts of the app bundle that differ between builds.
set -euo pipefail

service_file="$PROJECT_DIR/GoogleService-Info.plist"
bundled_service_file="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"
info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

if [[ -f "$service_file" ]]; then
  cp "$service_file" "$bundled_service_file"
else
  rm -f "$bundled_service_file"
  echo "note: $service_file is missing, so this build drops crash reports"
fi

# Metro, the API and the demo stores serve plain HTTP on the local network.
if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsArbitraryLoads": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription \
    -string 'Huelark connects to the development server on your network.' "$info_plist"
fi
