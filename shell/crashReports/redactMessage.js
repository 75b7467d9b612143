import { MAX_MESSAGE_LENGTH } from '../../common/crashReportSchema';

const PLACEHOLDER = '…';
const MAX_INPUT_LENGTH = 1000;

// An allowlist, because no denylist could recognise every name, note or question to the guide.
const TECHNICAL_WORDS = new Set(
  `a aborted access active already an and anonymous argument array ascents assign at attempted badges
  be been before below between but by call callable called can can't cannot child closed code
  collection component connection constructor convert could current data declared defined denied
  depth destructure did directory does doesn't during element empty end error exceeded exceeds
  exist expected failed false fetch fewer file filter find for found from function get got has hook
  hooks id in index initialization input instance invalid is it iterable iterator json key lat length
  lon map match maximum memory method missing module more must name native network no non-iterable
  not null number object of on only open operation or out parameter parse permission points
  preferences previous promise properties property range react read reading received record refused
  rejected render rendered request required requires response routes server set size stack state
  status string such supported than the timed timeout to token too true type unable undefined
  unexpected unknown unsupported update valid value walks was while with write`.split(/\s+/),
);
const CODE_IDENTIFIER_PATTERN = /^(?:[a-z]+(?:[A-Z][a-z]*)+|[A-Z]+(?:_[A-Z]+)+)$/;
const TOKEN_PATTERN = /^(['`([{]*)(.*?)(['`)\]}.,:;]*)$/;

const isTechnicalTerm = (text) =>
  text
    .split('.')
    .every((part) => TECHNICAL_WORDS.has(part.toLowerCase()) || CODE_IDENTIFIER_PATTERN.test(part));

function redactToken(token) {
  const [, prefix, body, suffix] = TOKEN_PATTERN.exec(token);
  const terms = body.split('=').map((term) => (isTechnicalTerm(term) ? term : PLACEHOLDER));
  return `${prefix}${terms.join('=')}${suffix}`;
}

/** Keeps technical words and code identifiers. Numbers, quoted strings and other words become `…`. */
export function redactMessage(message) {
  const text = message.slice(0, MAX_INPUT_LENGTH).replace(/"[\s\S]*"/, PLACEHOLDER);
  return (text.match(/\S+/g) ?? [])
    .map(redactToken)
    .join(' ')
    .replace(/…(?: …)+/g, PLACEHOLDER)
    .slice(0, MAX_MESSAGE_LENGTH);
}
