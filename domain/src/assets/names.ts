/** A machine, told from its namesakes: "Press 3 (P3-001)". */
export const nameWithTag = ({name, tag}: {name: string; tag: string}): string => `${name} (${tag})`;
