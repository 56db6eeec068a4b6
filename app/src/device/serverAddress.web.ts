export const addressIsAsked: boolean = false;

export const readAddress = async (): Promise<string | null> => location.origin;

export const writeAddress = async (_address: string): Promise<void> => undefined;
