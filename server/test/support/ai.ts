import { sendCompletion, startUpstream } from './network';

/** A signed-in user on an instance whose AI provider is a recording server that `respond` drives. */
export async function connectProvider(
  backend,
  { respond = (reply) => sendCompletion(reply), variables, overrides } = {},
) {
  const provider = await startUpstream(respond);
  const api = await backend.createApi({ AI_BASE_URL: provider.url, ...variables }, overrides);
  return { api, user: await api.signIn(), requests: provider.requests };
}
