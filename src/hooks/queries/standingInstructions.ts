import { useMutation, useQuery } from '@tanstack/react-query';

import type { InstructionTerms } from '@/domain/standingInstructions';
import { api } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/query/queryClient';

export type StandingInstruction = Schema<'StandingInstruction'>;

const INSTRUCTIONS_KEY = ['standingInstructions'];

export function useStandingInstructions() {
  return useQuery({
    queryKey: INSTRUCTIONS_KEY,
    queryFn: async ({ signal }) => (await api.get('/standing-instructions', { signal })).items,
  });
}

/** Also follows a failed write, since one whose reply was lost may have been saved. */
export function refetchStandingInstructions(): void {
  void queryClient.invalidateQueries({ queryKey: INSTRUCTIONS_KEY });
}

/** Creates an instruction on `token`, or modifies the one with `id`. */
export function useSaveInstruction(token: string, clientInstructionId: string, id?: string) {
  return useMutation({
    mutationFn: (terms: InstructionTerms) =>
      id
        ? api.put('/standing-instructions/{id}', { path: { id: Number(id) }, body: terms })
        : api.post('/standing-instructions', { body: { ...terms, token, clientInstructionId } }),
    onSettled: refetchStandingInstructions,
  });
}

export function useCancelInstruction() {
  return useMutation({
    mutationFn: (id: string) =>
      api.delete('/standing-instructions/{id}', { path: { id: Number(id) } }),
    onSettled: refetchStandingInstructions,
  });
}
