#!/bin/bash
# Xcode build phase: bundles the JavaScript with Expo CLI. Debug builds load it from Metro.
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

PROJECT_ROOT=$(dirname "$PROJECT_DIR")
CLI_PATH=$("$NODE_BINARY" --print "require.resolve('@expo/cli', {paths: [require.resolve('expo/package.json')]})")
export PROJECT_ROOT CLI_PATH
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND=export:embed

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" "$PROJECT_ROOT/scripts/check-release-environment.mjs" "$HUELARK_LINK_HOST"
  # Crash reports hold bytecode offsets, which only this source map resolves.
  mkdir -p "$PROJECT_DIR/build/sourcemaps"
  export SOURCEMAP_FILE="$PROJECT_DIR/build/sourcemaps/main.jsbundle.map"
fi

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
