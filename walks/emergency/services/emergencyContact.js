import { formatAge, MINUTE_MS } from '../../../common/format/dates';
import { formatPositionReport, isInIreland } from './positionReport';

// A text goes to the SIM's home network, and both countries' SIMs are common across Ireland.
const CONTACTS = {
  britain: {
    callNumber: '999',
    textNumbers: ['999'],
    instruction: 'Ask for Police, then Mountain Rescue.',
  },
  ireland: {
    callNumber: '112',
    textNumbers: ['112', '999'],
    instruction: 'Ask for the Gardaí (Police in Northern Ireland), then Mountain Rescue.',
  },
  abroad: { callNumber: '112', textNumbers: [], instruction: 'Ask for mountain rescue.' },
};

/** `report` is null while there is no position. 999 connects in Ireland as well as in Britain. */
export function getEmergencyContact(report) {
  if (report && !report.gridReference) {
    return CONTACTS.abroad;
  }
  return isInIreland(report) ? CONTACTS.ireland : CONTACTS.britain;
}

// One character outside the GSM alphabet cuts an SMS part from 160 characters to 70.
const removeAccents = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'");

/** The message is complete as it stands, for a walker who cannot type. */
export function buildEmergencyMessage(report, fixAgeMs) {
  const sentences = [
    'Police, mountain rescue needed.',
    report ? formatPositionReport(report) : 'No GPS position.',
    fixAgeMs >= MINUTE_MS && `Position from ${formatAge(fixAgeMs)}.`,
  ];
  return removeAccents(sentences.filter(Boolean).join(' '));
}
