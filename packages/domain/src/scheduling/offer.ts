/** A unit offers every active service type unless it lists some. */
export function offersService(
  unit: { readonly serviceTypeIds: readonly string[] | null },
  service: { readonly id: string; readonly active: boolean },
): boolean {
  return service.active && (unit.serviceTypeIds?.includes(service.id) ?? true);
}
