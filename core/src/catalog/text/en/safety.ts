export const safety = {
  hours: {
    always: '24 hours, every day',
    unconfirmed: 'Hours not confirmed',
    'until-midnight': 'Every day, 08:30 to midnight',
    daytime: 'For animals: Monday to Friday 08:00–16:00, weekends 10:00–16:00',
  },
  fees: {
    free: 'Free advice',
    'reported-free': 'Reported to be free',
    'call-rate': 'Standard call rate',
    'may-apply': 'A fee may apply',
    applies: 'Charges apply',
    'usd-99': 'About USD 99 per incident',
    'gbp-35-45': 'GBP 35 Monday to Friday 08:00–20:00, otherwise GBP 45; have a card ready',
    'aud-79': 'From AUD 79',
  },
  hotlineNotes: {
    domestic: 'Works only from within the country.',
    'human-centre': 'A poison centre for people that also takes calls about animals.',
    'domestic-human-centre':
      'A poison centre for people that also takes calls about animals. Works only from within the country.',
  },
  steps: {
    away: 'Move your animal away from the plant or substance, and take any pieces out of reach.',
    call: 'Call a vet or a poison line now. Do not wait for signs.',
    noRemedies: 'Do not make it vomit or give home remedies unless a vet tells you to.',
    note: 'Note what it took, how much and when. Keep the label, a sample or a photo.',
    go: 'If it has collapsed, has seizures or struggles to breathe, go straight to the nearest emergency vet.',
  },
};
