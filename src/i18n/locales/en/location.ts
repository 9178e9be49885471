export const location = {
  meters: '{{value, number}} m',
  kilometers: '{{value, number}} km',
  feet: '{{value, number}} ft',
  miles: '{{value, number}} mi',
  refresh: 'refresh location',
  openSettings: 'Settings',
  openSettingsFailed: 'Open your phone’s settings and allow location for Verdue',
  failures: {
    denied: 'Location off — enable in settings',
    servicesOff: 'Location services are off on this phone',
    timeout: 'Finding you took too long. Try again outdoors.',
    unavailable: 'Your location is not available right now',
  },
} as const;
