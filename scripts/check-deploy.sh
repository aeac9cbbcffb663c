#!/usr/bin/env bash
# Lints the workflow, the shell scripts and the Compose file, none of which a test can run.
set -euo pipefail
cd "$(dirname "$0")/.."

actionlint
shellcheck .ci/run deploy/*.sh scripts/*.sh

# Compose needs a .env file beside it, and the one in deploy/ would be the operator's.
directory=$(mktemp -d)
trap 'rm -r "$directory"' EXIT
cp deploy/compose.yaml "$directory"
cp deploy/.env.example "$directory/.env"
POSTGRES_PASSWORD=example docker-compose --file "$directory/compose.yaml" config --quiet
