#!/bin/sh
# Fails when the OpenAPI file, or the app's types that are generated from it, are stale.
set -e
cd "$(dirname "$0")/.."
files='server/openapi.json src/services/api/generated/schema.ts'
checksum="$(cksum $files)"
npm run --silent generate:api
if [ "$checksum" != "$(cksum $files)" ]; then
  echo "Stale and now regenerated: $files. Commit them." >&2
  exit 1
fi
