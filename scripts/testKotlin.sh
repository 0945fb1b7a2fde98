#!/usr/bin/env bash
# Compiles the Kotlin that has no Android import, and runs its tests on the JVM.
set -euo pipefail
cd "$(dirname "$0")/../modules/alarm-system/android/src"

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT
# conda-forge keeps the compiler's files apart from its launcher.
kotlin_home=${KOTLIN_HOME:-$CONDA_PREFIX/libexec/kotlin}
test_library=$kotlin_home/lib/kotlin-test.jar

# React Native builds the app with Kotlin 2.1.
kotlinc -Werror -language-version 2.1 -api-version 2.1 -classpath "$test_library" \
  -d "$output_directory" main/java/app/onthedot/alarmsystem/rules jvmTest
kotlin -classpath "$output_directory:$test_library" app.onthedot.alarmsystem.rules.TestRunnerKt
