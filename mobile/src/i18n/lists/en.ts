export const en = {
  "quantity": "Quantity",
  "editNamed": "Edit {{name}}",
  "notForSitters": "Lists stay with the household",
  "notForSittersHelp": "If something runs out, add a note to the handoff.",
  "groceries": {
    "title": "Groceries",
    "add": "Add an item",
    "edit": "Edit item",
    "item": "Item",
    "empty": "Nothing to buy",
    "emptyHelp": "Add food, litter or soil above, and everyone sees it.",
    "clear": "Clear ticked items"
  },
  "supplies": {
    "title": "Supplies",
    "add": "Add a supply",
    "edit": "Edit supply",
    "name": "Name",
    "unit": "Unit",
    "unitExample": "kg, cans, bags",
    "threshold": "Low at",
    "thresholdHint": "At this quantity or less, it is marked Low.",
    "left": "{{qty}} {{unit}} left",
    "low": "Low",
    "amountIn": "Amount ({{unit}})",
    "use": "Use",
    "restock": "Restock",
    "addToGrocery": "Add to grocery",
    "addedToGrocery": "{{name}} is on the grocery list",
    "deleteQuestion": "Delete {{name}}?",
    "empty": "No supplies yet",
    "emptyHelp": "Track food, litter or needles, and see when they run low."
  },
  "activity": {
    "groceryAdded": "Added {{text}} to the grocery list",
    "groceryEdited": "Changed {{text}} on the grocery list",
    "groceryChecked": "Ticked off {{text}}",
    "groceryUnchecked": "Unticked {{text}}",
    "groceryRemoved": "Removed {{text}} from the grocery list",
    "groceriesCleared_one": "Cleared {{count}} ticked item",
    "groceriesCleared_other": "Cleared {{count}} ticked items",
    "supplyAdded": "Started tracking {{name}}",
    "supplyEdited": "Updated the supply {{name}}",
    "supplyUsed": "Used some {{name}}",
    "supplyRestocked": "Restocked {{name}}",
    "supplyRemoved": "Stopped tracking {{name}}"
  }
};
