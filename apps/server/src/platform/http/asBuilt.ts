/**
 * Route options for a large reply that is built field by field, and so can hold nothing unmeant. Checking it against
 * its schema again would cost more than making it. As bytes, it is measured and compressed without being encoded twice.
 */
export const SEND_AS_BUILT = {
  // Fastify takes bytes here too, though its types say otherwise.
  serializerCompiler: () => (reply: unknown) => Buffer.from(JSON.stringify(reply)) as unknown as string,
};
