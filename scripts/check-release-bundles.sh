#!/usr/bin/env bash
# Builds both release bundles, compiles them to Hermes bytecode, and fails if either uses dev/.
set -euo pipefail
cd "$(dirname "$0")/.."

OUTPUT_DIRECTORY=build/bundles
HERMESC_PLATFORM=$([ "$(uname)" = Darwin ] && echo osx || echo linux64)
HERMESC="node_modules/hermes-compiler/hermesc/$HERMESC_PLATFORM-bin/hermesc"

mkdir -p "$OUTPUT_DIRECTORY"
for platform in ios android; do
  bundle_path="$OUTPUT_DIRECTORY/$platform.jsbundle"
  npx react-native bundle --platform "$platform" --dev false --minify false \
    --entry-file index.js --bundle-output "$bundle_path" \
    --sourcemap-output "$bundle_path.map"
  "$HERMESC" -O -w -emit-binary -out "$bundle_path.hbc" "$bundle_path"
  node scripts/assertNoDevSources.js "$bundle_path.map"
done
