/** "1 mark", "2 marks". */
export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;
