#!/bin/sh
# Runs a waxwing-server command with the user and the settings of waxwing.service. Needs root.
set -eu
set -a
# shellcheck source=/dev/null
. /etc/waxwing.env
cd /
exec runuser --user waxwing -- /opt/waxwing/venv/bin/waxwing-server "$@"
