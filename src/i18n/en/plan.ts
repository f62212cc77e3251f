export const plan = {
  'plan.startNow': 'Start now',
  'plan.switch.title': 'Stop {name} first?',
  'plan.switch.recorded': 'It has run for {duration}, which will be recorded.',
  'plan.switch.tooShort': 'It has run for under 3 minutes, so it will not be recorded.',
  'plan.switch.confirm': 'Stop and start',
} as const;
