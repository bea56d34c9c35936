// Generates the iOS and Android projects in a temporary copy of the checkout and checks them.
// It compiles nothing, so it needs neither Xcode nor the Android SDK.
const { after, before, describe } = require('node:test');

const { defineAndroidChecks } = require('./nativeChecks/androidChecks');
const { generateProjects, removeProjects } = require('./nativeChecks/generatedProjects');
const { defineIosChecks } = require('./nativeChecks/iosChecks');

describe('generated native projects', () => {
  before(generateProjects);
  after(removeProjects);

  describe('Android', defineAndroidChecks);
  describe('iOS', defineIosChecks);
});
