#!/usr/bin/env bash
# Compiles the Swift that imports only Foundation and runs it against the shared cases.
# Needs swiftc on PATH. Where the distribution has none, SWIFT_CHROOT names a root file system that has it.
set -euo pipefail
cd "$(dirname "$0")/.."

if [[ -n "${SWIFT_CHROOT:-}" ]]; then
  exec unshare --mount --pid --fork --kill-child --mount-proc="$SWIFT_CHROOT/proc" bash -ec '
    mount --bind --read-only . "$SWIFT_CHROOT/mnt"
    chroot "$SWIFT_CHROOT" /usr/bin/env -i PATH=/usr/bin bash /mnt/scripts/test-swift.sh'
fi

output_directory="$(mktemp -d)"
trap 'rm -rf "$output_directory"' EXIT

# Arguments: the file of cases or an empty string, then the sources.
run_test() {
  swiftc -swift-version 5 -warnings-as-errors -parse-as-library "${@:2}" -o "$output_directory/test"
  "$output_directory/test" "$1"
}

run_test test/fixtures/renewal-cases.json test/native/ios/ReminderRenewalTest.swift \
  ios/Shared/Reminders/ReminderRenewal.swift
run_test '' test/native/ios/ReminderRenewerTest.swift ios/Shared/Reminders/Reminder{Renewal,Renewer}.swift
run_test test/fixtures/widget-cases.generated.json test/native/ios/WidgetLookupTest.swift \
  ios/Shared/SnapshotFile.swift ios/WeekglassWidgets/Snapshot/*.swift
