#!/bin/sh
# The last phase of the Xcode build.
set -eu

key="${GOOGLE_MAPS_IOS_KEY:-}"
if [ -z "$key" ] && [ -f "$SRCROOT/../.env" ]; then
  key=$(sed -n 's/^[^#]*GOOGLE_MAPS_IOS_KEY *=//p' "$SRCROOT/../.env" | tail -n 1 | tr -d "\"' \r")
fi
if [ -z "$key" ]; then
  echo "error: Vereda needs a Google Maps key: set GOOGLE_MAPS_IOS_KEY in .env or in the environment (see docs/phone.md)." >&2
  exit 1
fi
printf %s "$key" >"$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/maps-key.txt"

# Plain HTTP to the local network is only for Metro.
plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
if [ "$CONFIGURATION" = Release ] && grep -q NSAllowsLocalNetworking "$plist"; then
  /usr/libexec/PlistBuddy -c 'Delete :NSAppTransportSecurity:NSAllowsLocalNetworking' "$plist"
fi
