#!/bin/sh
# Xcode build phase: applies the build settings to the built app's Info.plist.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
env_file="$SRCROOT/../.env"

# The JavaScript bundle reads the same setting, with the same precedence.
if [ -z "${BUGSNAG_API_KEY:-}" ] && [ -f "$env_file" ]; then
  BUGSNAG_API_KEY=$(sed -n 's/^BUGSNAG_API_KEY=//p' "$env_file")
fi
plutil -replace BugsnagAPIKey -string "${BUGSNAG_API_KEY:-}" "$info_plist"

# Only a debug build may use cleartext traffic, to reach Metro and a local server.
if [ "$CONFIGURATION" != Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$info_plist"
fi
