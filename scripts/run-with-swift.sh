#!/usr/bin/env bash
# Runs a command in the project directory with the Swift toolchain: the one on PATH, or else the
# one in the Debian root that .ci/run creates. It installs nothing.
set -euo pipefail
cd "$(dirname "$0")/.."

if command -v swift >/dev/null; then
    exec "$@"
fi

swift_root=${SWIFT_ROOT:-/var/cache/unweary/swift-root}
if [[ ! -d $swift_root/usr/libexec/swift ]]; then
    echo 'swift is not on PATH. Install Swift 6 from https://www.swift.org/install.' >&2
    exit 1
fi

# The mounts belong to a private namespace, so they end with the command.
exec unshare --mount bash -euc '
    root=$1
    shift
    mkdir -p "$root/project"
    mount --bind "$PWD" "$root/project"
    mount --types proc proc "$root/proc"
    exec chroot "$root" env --chdir=/project TMPDIR=/tmp "$@"
' bash "$swift_root" "$@"
