const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

/** Forbids imports that run against components → hooks → stores → data → services, storage. */
function restrictImports(files, directories) {
  const group = [
    "@dev/*",
    // These match a relative path as well as the alias.
    ...["dev", ...directories].map((directory) => `**/${directory}/*`),
    "!@/data/generated",
  ];
  const paths = [
    { name: "date-fns", message: "Import date-fns/NAME: Metro bundles the whole index." },
  ];
  return {
    files,
    ignores: ["**/__tests__/**"],
    rules: { "no-restricted-imports": ["error", { paths, patterns: [{ group }] }] },
  };
}

module.exports = defineConfig([
  { ignores: ["artifacts/", "dist/", "server/", "src/data/generated/", "**/.expo/"] },
  expoConfig,
  // TypeScript checks these, and the import plugin repeats the check slowly.
  { rules: { "import/namespace": "off", "import/no-unresolved": "off" } },
  restrictImports(["index.tsx", "src/**"], []),
  restrictImports(["src/components/**"], ["navigation"]),
  restrictImports(["src/hooks/**"], ["navigation", "components"]),
  restrictImports(["src/stores/**"], ["navigation", "components", "hooks"]),
  restrictImports(["src/data/**"], ["navigation", "components", "hooks", "stores"]),
  restrictImports(
    ["src/{services,storage,theme,utils}/**"],
    ["navigation", "components", "hooks", "stores", "data"],
  ),
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
]);
