#!/usr/bin/env bash
# Tests LeewayKit, then checks the syntax and style of every Swift file. Requires Swift 6.
# Files that import Apple frameworks are only parsed; type-checking them requires Xcode.
set -euo pipefail
cd "$(dirname "$0")/../ios"

list_swift_files() {
  find Leeway* Shared -name .build -prune -o -name '*.swift' -print0
}

swift test --package-path LeewayKit
# The parser also reads inactive #if branches, so one pass covers all four targets.
list_swift_files | xargs -0 swiftc -parse -swift-version 5
list_swift_files | xargs -0 swift format lint --strict
