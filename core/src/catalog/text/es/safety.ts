import type { safety as english } from '../en/safety';

export const safety: typeof english = {
  hours: {
    always: '24 horas, todos los días',
    unconfirmed: 'Horario sin confirmar',
    'until-midnight': 'Todos los días, de 08:30 a medianoche',
    daytime: 'Para animales: de lunes a viernes 08:00–16:00, fines de semana 10:00–16:00',
  },
  fees: {
    free: 'Consulta gratuita',
    'reported-free': 'Gratuita, según la prensa',
    'call-rate': 'Tarifa de llamada normal',
    'may-apply': 'Puede tener coste',
    applies: 'Servicio de pago',
    'usd-99': 'Unos 99 USD por caso',
    'gbp-35-45': '35 GBP de lunes a viernes 08:00–20:00, si no 45 GBP; ten una tarjeta a mano',
    'aud-79': 'Desde 79 AUD',
  },
  hotlineNotes: {
    domestic: 'Solo funciona desde el propio país.',
    'human-centre': 'Centro de toxicología para personas que también atiende casos de animales.',
    'domestic-human-centre':
      'Centro de toxicología para personas que también atiende casos de animales. Solo funciona desde el propio país.',
  },
  steps: {
    away: 'Aleja al animal de la planta o la sustancia y retira los restos.',
    call: 'Llama ya al veterinario o a toxicología. No esperes a los síntomas.',
    noRemedies: 'No le hagas vomitar ni le des remedios caseros salvo que lo indique un veterinario.',
    note: 'Anota qué tomó, cuánto y cuándo. Guarda la etiqueta, una muestra o una foto.',
    go: 'Si se desploma, convulsiona o respira con dificultad, ve directamente a urgencias veterinarias.',
  },
};
