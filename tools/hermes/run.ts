// Runs checks.ts on a real Hermes VM: npm run hermes
import { type TransformOptions, transformSync } from "@babel/core";
import { buildSync } from "esbuild";
import { spawnSync } from "node:child_process";
import { mkdirSync, readFileSync, readdirSync, writeFileSync } from "node:fs";
import { readImport } from "../../transfer/read";

const FOLDERS: Record<string, string> = { linux: "linux64", darwin: "osx", win32: "win64" };
const HERMES = `node_modules/hermes-engine-cli/${FOLDERS[process.platform]}-bin/hermes`;
const ROSTERS = "fixtures/rosters";
const SCRIPT = "node_modules/.cache/hermes-checks.js";

/** Each roster's bytes, and what Node reads in them. */
function readRosters(): Promise<object[]> {
  return Promise.all(
    readdirSync(ROSTERS)
      .filter((name) => /\.(json|rosz?)$/.test(name))
      .map(async (name) => {
        const bytes = readFileSync(`${ROSTERS}/${name}`);
        return { name, bytes: [...bytes], wanted: await readImport(bytes) };
      }),
  );
}

function bundle(rosters: object[]): string {
  const bytesOf = (file: string): string => JSON.stringify([...readFileSync(file)]);
  const { outputFiles } = buildSync({
    entryPoints: ["tools/hermes/checks.ts"],
    bundle: true,
    write: false,
    format: "iife",
    target: "es2020",
    // Resolve packages as Metro does for a phone.
    platform: "neutral",
    conditions: ["react-native"],
    mainFields: ["react-native", "browser", "main"],
    alias: { jszip: "jszip/dist/jszip.min.js" },
    define: {
      RELEASED_EXPORT: bytesOf("fixtures/released/v1/export.zip"),
      ROSTERS: JSON.stringify(rosters),
    },
  });
  // This Hermes is older than the phones', and has neither classes nor block scope.
  const preset = { enableBabelRuntime: false, unstable_transformProfile: "default" };
  const options: TransformOptions = {
    configFile: false,
    filename: "checks.js",
    compact: true,
    sourceType: "script",
    presets: [["babel-preset-expo", preset]],
  };
  return transformSync(outputFiles[0].text, options)?.code ?? "";
}

async function main(): Promise<void> {
  if (spawnSync(HERMES, ["--version"]).status !== 0 && process.arch !== "x64") {
    const host = `${process.platform} ${process.arch}`;
    return console.warn(`SKIPPED: hermes-engine-cli has no binary that runs on ${host}.`);
  }
  mkdirSync("node_modules/.cache", { recursive: true });
  writeFileSync(SCRIPT, bundle(await readRosters()));
  const { stdout, stderr, error } = spawnSync(HERMES, ["-w", SCRIPT], { encoding: "utf8" });
  if (error) throw error;
  console.log((stdout + stderr).trimEnd());
  // Hermes exits with 0 after a rejected promise, so success has to be said.
  if (!stdout.trimEnd().endsWith("All passed on Hermes")) process.exitCode = 1;
}

void main();
