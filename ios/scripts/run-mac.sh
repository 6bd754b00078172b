#!/bin/bash
# Builds the Mac Catalyst app and opens it. The Release configuration embeds the
# JavaScript bundle; Debug loads it from `npm start`.
#
# Usage: npm run mac [-- Debug]
set -euo pipefail

configuration="${1:-Release}"
cd "$(dirname "$0")/.."

if ! command -v xcodebuild > /dev/null; then
  echo 'xcodebuild was not found. Building the Mac app requires Xcode.' >&2
  exit 1
fi

bundle check > /dev/null || bundle install
bundle exec pod install

xcodebuild build \
  -workspace Keyfolio.xcworkspace \
  -scheme Keyfolio \
  -configuration "$configuration" \
  -destination 'platform=macOS,variant=Mac Catalyst' \
  -derivedDataPath DerivedData \
  -allowProvisioningUpdates \
  -allowProvisioningDeviceRegistration

open "DerivedData/Build/Products/$configuration-maccatalyst/Keyfolio.app"
