import type { en } from './en';

export const es: typeof en = {
  "quantity": "Cantidad",
  "editNamed": "Editar {{name}}",
  "notForSitters": "Las listas son del hogar",
  "notForSittersHelp": "Si algo se acaba, añade una nota al traspaso.",
  "groceries": {
    "title": "Compra",
    "add": "Añadir un artículo",
    "edit": "Editar artículo",
    "item": "Artículo",
    "empty": "Nada que comprar",
    "emptyHelp": "Añade arriba comida, arena o tierra, y todos lo verán.",
    "clear": "Quitar los marcados"
  },
  "supplies": {
    "title": "Suministros",
    "add": "Añadir un suministro",
    "edit": "Editar suministro",
    "name": "Nombre",
    "unit": "Unidad",
    "unitExample": "kg, latas, bolsas",
    "threshold": "Bajo a partir de",
    "thresholdHint": "Con esta cantidad o menos, se marca como bajo.",
    "left": "Quedan {{qty}} {{unit}}",
    "low": "Bajo",
    "amountIn": "Cantidad ({{unit}})",
    "use": "Usar",
    "restock": "Reponer",
    "addToGrocery": "Añadir a la compra",
    "addedToGrocery": "{{name}} está en la lista de la compra",
    "deleteQuestion": "¿Eliminar {{name}}?",
    "empty": "Aún no hay suministros",
    "emptyHelp": "Controla comida, arena o agujas, y sabrás cuándo queda poco."
  },
  "activity": {
    "groceryAdded": "Añadió {{text}} a la lista de la compra",
    "groceryEdited": "Cambió {{text}} en la lista de la compra",
    "groceryChecked": "Marcó {{text}}",
    "groceryUnchecked": "Desmarcó {{text}}",
    "groceryRemoved": "Quitó {{text}} de la lista de la compra",
    "groceriesCleared_one": "Quitó {{count}} artículo marcado",
    "groceriesCleared_other": "Quitó {{count}} artículos marcados",
    "supplyAdded": "Empezó a controlar {{name}}",
    "supplyEdited": "Actualizó el suministro {{name}}",
    "supplyUsed": "Usó {{name}}",
    "supplyRestocked": "Repuso {{name}}",
    "supplyRemoved": "Dejó de controlar {{name}}"
  }
};
