export const widgets = {
  'widgets.idle': 'No timer – tap to plan',
  'widgets.time.planned': 'ends {time}',
  'widgets.time.over': 'over since {time}',
  'widgets.channel': 'Running timer',
  'widgets.channel.about': 'Shows the activity and its planned end while a timer runs.',
} as const;
