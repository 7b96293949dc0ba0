import type { en } from './en';

export const de: typeof en = {
  "quantity": "Menge",
  "editNamed": "{{name}} bearbeiten",
  "notForSitters": "Listen bleiben beim Haushalt",
  "notForSittersHelp": "Wenn etwas ausgeht, schreib eine Notiz in die Übergabe.",
  "groceries": {
    "title": "Einkauf",
    "add": "Artikel hinzufügen",
    "edit": "Artikel bearbeiten",
    "item": "Artikel",
    "empty": "Nichts einzukaufen",
    "emptyHelp": "Trag oben Futter, Streu oder Erde ein, und alle sehen es.",
    "clear": "Abgehakte entfernen"
  },
  "supplies": {
    "title": "Vorräte",
    "add": "Vorrat hinzufügen",
    "edit": "Vorrat bearbeiten",
    "name": "Name",
    "unit": "Einheit",
    "unitExample": "kg, Dosen, Beutel",
    "threshold": "Knapp ab",
    "thresholdHint": "Bei dieser Menge oder weniger gilt der Vorrat als knapp.",
    "left": "Noch {{qty}} {{unit}}",
    "low": "Knapp",
    "amountIn": "Menge ({{unit}})",
    "use": "Verbrauchen",
    "restock": "Auffüllen",
    "addToGrocery": "Auf die Einkaufsliste",
    "addedToGrocery": "{{name}} steht auf der Einkaufsliste",
    "deleteQuestion": "{{name}} löschen?",
    "empty": "Noch keine Vorräte",
    "emptyHelp": "Behalte Futter, Streu oder Nadeln im Blick und sieh, wann sie knapp werden."
  },
  "activity": {
    "groceryAdded": "{{text}} auf die Einkaufsliste gesetzt",
    "groceryEdited": "{{text}} auf der Einkaufsliste geändert",
    "groceryChecked": "{{text}} abgehakt",
    "groceryUnchecked": "Haken bei {{text}} entfernt",
    "groceryRemoved": "{{text}} von der Einkaufsliste entfernt",
    "groceriesCleared_one": "{{count}} abgehakten Artikel entfernt",
    "groceriesCleared_other": "{{count}} abgehakte Artikel entfernt",
    "supplyAdded": "Vorrat {{name}} angelegt",
    "supplyEdited": "Vorrat {{name}} geändert",
    "supplyUsed": "{{name}} verbraucht",
    "supplyRestocked": "{{name}} aufgefüllt",
    "supplyRemoved": "Vorrat {{name}} gelöscht"
  }
};
