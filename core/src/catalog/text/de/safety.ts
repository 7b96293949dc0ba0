import type { safety as english } from '../en/safety';

export const safety: typeof english = {
  hours: {
    always: 'Täglich rund um die Uhr',
    unconfirmed: 'Zeiten nicht bestätigt',
    'until-midnight': 'Täglich von 08:30 bis Mitternacht',
    daytime: 'Für Tiere: Montag bis Freitag 08:00–16:00, am Wochenende 10:00–16:00',
  },
  fees: {
    free: 'Beratung kostenlos',
    'reported-free': 'Laut Presseberichten kostenlos',
    'call-rate': 'Normaler Gesprächstarif',
    'may-apply': 'Es können Gebühren anfallen',
    applies: 'Kostenpflichtig',
    'usd-99': 'Etwa 99 USD pro Fall',
    'gbp-35-45': '35 GBP Montag bis Freitag 08:00–20:00, sonst 45 GBP; Karte bereithalten',
    'aud-79': 'Ab 79 AUD',
  },
  hotlineNotes: {
    domestic: 'Nur aus dem Inland erreichbar.',
    'human-centre': 'Eine Giftzentrale für Menschen, die auch zu Tieren berät.',
    'domestic-human-centre':
      'Eine Giftzentrale für Menschen, die auch zu Tieren berät. Nur aus dem Inland erreichbar.',
  },
  steps: {
    away: 'Das Tier von der Pflanze oder dem Stoff wegbringen und Reste wegräumen.',
    call: 'Sofort Tierarzt oder Giftnotruf anrufen. Nicht auf Anzeichen warten.',
    noRemedies: 'Kein Erbrechen auslösen und keine Hausmittel geben, außer auf tierärztliche Anweisung.',
    note: 'Notieren, was, wie viel und wann aufgenommen wurde. Etikett, Probe oder Foto aufheben.',
    go: 'Bei Zusammenbruch, Krämpfen oder Atemnot direkt zum nächsten tierärztlichen Notdienst fahren.',
  },
};
