const secrets = new Map();

export const readSecret = async (key) => secrets.get(key) ?? null;
export const writeSecret = async (key, value) => void secrets.set(key, value);
export const deleteSecret = async (key) => void secrets.delete(key);
