export const settings = {
  lists: 'Your lists',
  notifications: 'Notifications',
  permission: {
    label: 'Permission',
    status: { granted: 'Allowed', denied: 'Not allowed', undetermined: 'Not asked yet' },
    allow: 'Allow',
    allowLabel: 'Allow notifications',
  },
  openSettings: 'Open settings',
  openSettingsFailed: 'Couldn’t open settings. Find Tallymate in your phone’s Settings app.',
  defaultTime: 'Default time',
  followUp: { label: 'Follow up when overdue', hint: 'Once a week' },
  hibernation: {
    label: 'Pause app activity if unused',
    hint: 'Turn this off, or notifications stop after a few months away.',
  },
  banner: {
    title: 'Notifications are off',
    message: 'You can still add reminders, but your phone won’t tell you when they’re due.',
  },
  version: 'Tallymate {{version}}',
} as const;
