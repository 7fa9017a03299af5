const { expo } = require("../app.json");

// The dev server runs from this directory, adds the browser preview, and builds no native project.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, "web"],
};
