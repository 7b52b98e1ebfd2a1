#!/usr/bin/env bash
# Lints all Kotlin, then compiles the widget lookup for the JVM and runs it against the shared cases.
# Needs kotlinc, ktlint and java on PATH, and Gson at GSON_JAR (by default, that of Debian's libgoogle-gson-java).
set -euo pipefail
cd "$(dirname "$0")/.."

gson_jar="${GSON_JAR:-/usr/share/java/gson.jar}"
if [[ ! -f "$gson_jar" ]]; then
  echo "GSON_JAR must be the path of a Gson jar, received $gson_jar" >&2
  exit 1
fi

output_directory="$(mktemp -d)"
trap 'rm -rf "$output_directory"' EXIT

ktlint --relative 'android/app/src/**/*.kt' 'test/native/android/*.kt'
kotlinc android/app/src/main/java/com/weekglass/widgets/snapshot test/native/android/*.kt \
  -Werror -classpath "$gson_jar" -include-runtime -d "$output_directory/tests.jar"
java -classpath "$output_directory/tests.jar:$gson_jar" \
  com.weekglass.widgets.snapshot.WidgetLookupTestKt test/fixtures/widget-cases.generated.json
