/** Builds the iOS and Android release bundles with Hermes, and fails if one has development code. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { ROOT_DIRECTORY } = require('../dev/stack/settings');
const { listDevelopmentSources } = require('./listDevelopmentSources');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/release');
const HERMES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc');
const HERMES_COMMANDS = {
  darwin: [path.join(HERMES_DIRECTORY, 'osx-bin/hermesc')],
  // The Linux compiler is published for x86-64 only.
  linux: [
    ...(process.arch === 'x64' ? [] : ['qemu-x86_64']),
    path.join(HERMES_DIRECTORY, 'linux64-bin/hermesc'),
  ],
};

const runCommand = ([command, ...args]) =>
  execFileSync(command, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });

function buildReleaseBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand([
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = listDevelopmentSources(sources, ROOT_DIRECTORY);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle has development code: ${developmentSources.join(', ')}`,
    );
  }

  const compilerArguments = ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath];
  runCommand([...HERMES_COMMANDS[process.platform], ...compilerArguments]);
  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, none from dev/, ${megabytes} MB of bytecode`,
  );
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['ios', 'android'].forEach(buildReleaseBundle);
