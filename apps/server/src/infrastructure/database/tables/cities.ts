export interface Tables {
  city: { id: number; name: string; region: string; country: string; timeZone: string; population: number };
  cityName: { country: string; searchKey: string; cityId: number; weight: number };
}
