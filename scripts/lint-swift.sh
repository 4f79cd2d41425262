#!/usr/bin/env bash
# Checks the syntax and the format of every Swift file, including those that need Apple's SDK to
# compile. With --fix, it formats them first.
set -euo pipefail

paths=(Package.swift modules targets tests/watch)
# Debian does not put swift-format on PATH.
export PATH=$PATH:/usr/libexec/swift/bin

if [[ ${1:-} == --fix ]]; then
    swift format format --in-place --recursive "${paths[@]}"
fi
find "${paths[@]}" -name '*.swift' -print0 | xargs -0 -n 1 swiftc -frontend -parse
swift format lint --strict --recursive "${paths[@]}"
