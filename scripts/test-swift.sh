#!/usr/bin/env bash
# Builds outside the project directory, which Metro, Jest and the linters scan.
set -euo pipefail

exec swift test --scratch-path "${TMPDIR:-/tmp}/unweary-swift-build" "$@"
