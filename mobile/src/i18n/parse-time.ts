type ParsedTime = { time: string } | { error: 'timeInvalid' | 'timeAmbiguous' };

const TYPED_TIME = /^(\d{1,2})(?:[:.,h]?(\d{2}))?(?:([ap])\.?(?:m\.?)?|h|uhr)?$/;

/** Reads "7:30 pm", "19.30", "1930" or "7 Uhr". On a twelve-hour clock a bare "7:30" could be either half. */
export function parseTime(text: string, twelveHour: boolean): ParsedTime {
  const [, hours, minutes = '00', half] = TYPED_TIME.exec(text.toLowerCase().replace(/\s/g, '')) ?? [];
  const typedHour = Number(hours);
  const inHalfDay = typedHour >= 1 && typedHour <= 12;
  if (!hours || typedHour > 23 || Number(minutes) > 59 || (half && !inHalfDay))
    return { error: 'timeInvalid' };
  if (twelveHour && !half && inHalfDay && !hours.startsWith('0')) return { error: 'timeAmbiguous' };

  const hour = half ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour;
  return { time: `${String(hour).padStart(2, '0')}:${minutes}` };
}
