// Plain JavaScript, because an unsupported Node cannot load TypeScript.
const [major, minor] = process.versions.node.split('.').map(Number);
const isSupported = (major === 22 && minor >= 18) || (major === 24 && minor >= 3) || major >= 26;

if (!isSupported) {
  console.error(`Node ${process.versions.node} is not supported: install Node 24 and run the command again.`);
  process.exit(1);
}
