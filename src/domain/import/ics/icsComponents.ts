import ICAL from 'ical.js';

import type { PausableTask } from '../../timeSlicing';

/** Lines stay unparsed until they are needed, so that a bad line affects only its own event. */
export interface IcsComponent {
  /** Upper case, such as VEVENT. */
  name: string;
  lineNumber: number;
  /** Unfolded content lines by upper-case property name. */
  lines: Map<string, string[]>;
  children: IcsComponent[];
  /** False if the END line is missing, as in a truncated file. */
  isClosed: boolean;
}

export interface IcsProperty {
  parameters: Record<string, string | undefined>;
  value: string;
}

/** Components that are only valid directly inside VCALENDAR. */
const CALENDAR_CHILD_NAMES = ['VEVENT', 'VTODO', 'VJOURNAL', 'VTIMEZONE'];

/** Leaves every value as text. The default design throws on common faults such as a bare date. */
const TEXT_DESIGN = { name: 'text', value: {}, param: {}, property: {}, propertyGroups: false };

function createComponent(name: string, lineNumber: number): IcsComponent {
  return { name, lineNumber, lines: new Map(), children: [], isClosed: false };
}

function* unfoldLines(text: string) {
  let line = { content: '', lineNumber: 0 };
  for (const [index, content] of text.split('\n').entries()) {
    if (content.startsWith(' ') || content.startsWith('\t')) {
      line.content += content.slice(1);
    } else if (content !== '') {
      yield line;
      line = { content, lineNumber: index + 1 };
    }
  }
  yield line;
}

/** Returns each VCALENDAR of `text`, whose line endings must be line feeds. */
export function* splitCalendars(text: string): PausableTask<IcsComponent[]> {
  const calendars: IcsComponent[] = [];
  const stack: IcsComponent[] = [];

  for (const { content, lineNumber } of unfoldLines(text)) {
    const name = /^[\w-]*/.exec(content.trimStart())?.[0].toUpperCase() ?? '';
    if (name !== 'BEGIN' && name !== 'END') {
      const lines = stack[stack.length - 1]?.lines;
      if (lines?.has(name)) lines.get(name)?.push(content);
      else lines?.set(name, [content]);
      continue;
    }

    const componentName = content.replace(/^[^:]*:|\s/g, '').toUpperCase();
    if (name === 'END') {
      const depth = stack.findIndex((component) => component.name === componentName);
      const [closed] = depth < 0 ? [] : stack.splice(depth);
      if (closed) closed.isClosed = true;
      yield 0;
    } else if (componentName === 'VCALENDAR') {
      const calendar = createComponent(componentName, lineNumber);
      calendars.push(calendar);
      stack.splice(0, stack.length, calendar);
    } else if (stack.length > 0) {
      if (CALENDAR_CHILD_NAMES.includes(componentName)) stack.length = 1;
      const component = createComponent(componentName, lineNumber);
      stack[stack.length - 1]?.children.push(component);
      stack.push(component);
    }
  }
  return calendars;
}

export function listChildren({ children }: IcsComponent, name: string): IcsComponent[] {
  return children.filter((child) => child.name === name);
}

/** Omits lines that have no value or that ical.js cannot parse. */
export function readProperties(component: IcsComponent, name: string): IcsProperty[] {
  return (component.lines.get(name) ?? []).flatMap((line) => {
    try {
      const [, parameters, type, value] = ICAL.parse.property(line, TEXT_DESIGN) as [
        string,
        IcsProperty['parameters'],
        string,
        string,
      ];
      if (value.trim() === '') return [];
      return [{ parameters: { ...parameters, value: type }, value: value.trim() }];
    } catch {
      return [];
    }
  });
}

/** The unescaped value of the first property called `name`, or an empty string. */
export function readText(component: IcsComponent, name: string): string {
  const [property] = readProperties(component, name);
  return property ? ICAL.design.icalendar.value.text.fromICAL(property.value) : '';
}
