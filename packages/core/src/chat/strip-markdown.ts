/**
 * Removes the Markdown that models add to plain-text replies. Unlike a general converter, it keeps
 * text that is common in comics: "#1" at the start of a line, and titles such as "M*A*S*H".
 */
export function stripMarkdown(text: string): string {
  return text
    .replace(/^(```.*|-{3,})$\n?/gm, '')
    .replace(/^(#{1,6}|>) +/gm, '')
    .replace(/^( *)[*+-] +/gm, '$1• ')
    .replace(/(\*\*|__)(\S(?:.*?\S)??)\1/g, '$2')
    .replace(/(^|[\s("“])([*_])(\S(?:.*?\S)??)\2(?![\p{L}\p{N}])/gu, '$1$3')
    .replace(/`([^`\n]+)`/g, '$1')
    .replace(/!?\[([^\]\n]+)\]\([^)\s]+\)/g, '$1')
    .trim();
}
