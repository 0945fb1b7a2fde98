const { lockPhone } = require('../pageSteps');

module.exports = [
  { name: 'system-compact-alert', scenario: 'alerting' },
  { name: 'system-full-screen-alert', scenario: 'alerting', prepare: lockPhone },
  {
    name: 'system-older-ios-alert',
    scenario: 'alerting',
    platform: 'iosLegacy',
    prepare: lockPhone,
  },
];
