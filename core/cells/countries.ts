import type { Language } from "../contract/settings";

export interface Country {
  code: string;
  name: Record<Language, string>;
  /** What its OpenStreetMap extract is usually called. */
  extract: string;
}

export const COUNTRIES: Country[] = [
  { code: "AL", name: { en: "Albania", de: "Albanien" }, extract: "albania" },
  { code: "AD", name: { en: "Andorra", de: "Andorra" }, extract: "andorra" },
  { code: "AT", name: { en: "Austria", de: "Österreich" }, extract: "austria" },
  { code: "BY", name: { en: "Belarus", de: "Belarus" }, extract: "belarus" },
  { code: "BE", name: { en: "Belgium", de: "Belgien" }, extract: "belgium" },
  { code: "BA", name: { en: "Bosnia and Herzegovina", de: "Bosnien und Herzegowina" }, extract: "bosnia-herzegovina" },
  { code: "BG", name: { en: "Bulgaria", de: "Bulgarien" }, extract: "bulgaria" },
  { code: "HR", name: { en: "Croatia", de: "Kroatien" }, extract: "croatia" },
  { code: "CY", name: { en: "Cyprus", de: "Zypern" }, extract: "cyprus" },
  { code: "CZ", name: { en: "Czechia", de: "Tschechien" }, extract: "czech-republic" },
  { code: "DK", name: { en: "Denmark", de: "Dänemark" }, extract: "denmark" },
  { code: "EE", name: { en: "Estonia", de: "Estland" }, extract: "estonia" },
  { code: "FO", name: { en: "Faroe Islands", de: "Färöer" }, extract: "faroe-islands" },
  { code: "FI", name: { en: "Finland", de: "Finnland" }, extract: "finland" },
  { code: "FR", name: { en: "France", de: "Frankreich" }, extract: "france" },
  { code: "GE", name: { en: "Georgia", de: "Georgien" }, extract: "georgia" },
  { code: "DE", name: { en: "Germany", de: "Deutschland" }, extract: "germany" },
  { code: "GR", name: { en: "Greece", de: "Griechenland" }, extract: "greece" },
  { code: "HU", name: { en: "Hungary", de: "Ungarn" }, extract: "hungary" },
  { code: "IS", name: { en: "Iceland", de: "Island" }, extract: "iceland" },
  { code: "IE", name: { en: "Ireland", de: "Irland" }, extract: "ireland-and-northern-ireland" },
  { code: "IT", name: { en: "Italy", de: "Italien" }, extract: "italy" },
  { code: "XK", name: { en: "Kosovo", de: "Kosovo" }, extract: "kosovo" },
  { code: "LV", name: { en: "Latvia", de: "Lettland" }, extract: "latvia" },
  { code: "LI", name: { en: "Liechtenstein", de: "Liechtenstein" }, extract: "liechtenstein" },
  { code: "LT", name: { en: "Lithuania", de: "Litauen" }, extract: "lithuania" },
  { code: "LU", name: { en: "Luxembourg", de: "Luxemburg" }, extract: "luxembourg" },
  { code: "MT", name: { en: "Malta", de: "Malta" }, extract: "malta" },
  { code: "MD", name: { en: "Moldova", de: "Moldau" }, extract: "moldova" },
  { code: "MC", name: { en: "Monaco", de: "Monaco" }, extract: "monaco" },
  { code: "ME", name: { en: "Montenegro", de: "Montenegro" }, extract: "montenegro" },
  { code: "NL", name: { en: "Netherlands", de: "Niederlande" }, extract: "netherlands" },
  { code: "MK", name: { en: "North Macedonia", de: "Nordmazedonien" }, extract: "macedonia" },
  { code: "NO", name: { en: "Norway", de: "Norwegen" }, extract: "norway" },
  { code: "PL", name: { en: "Poland", de: "Polen" }, extract: "poland" },
  { code: "PT", name: { en: "Portugal", de: "Portugal" }, extract: "portugal" },
  { code: "RO", name: { en: "Romania", de: "Rumänien" }, extract: "romania" },
  { code: "RS", name: { en: "Serbia", de: "Serbien" }, extract: "serbia" },
  { code: "SK", name: { en: "Slovakia", de: "Slowakei" }, extract: "slovakia" },
  { code: "SI", name: { en: "Slovenia", de: "Slowenien" }, extract: "slovenia" },
  { code: "ES", name: { en: "Spain", de: "Spanien" }, extract: "spain" },
  { code: "SE", name: { en: "Sweden", de: "Schweden" }, extract: "sweden" },
  { code: "CH", name: { en: "Switzerland", de: "Schweiz" }, extract: "switzerland" },
  { code: "TR", name: { en: "Türkiye", de: "Türkei" }, extract: "turkey" },
  { code: "UA", name: { en: "Ukraine", de: "Ukraine" }, extract: "ukraine" },
  { code: "GB", name: { en: "United Kingdom", de: "Vereinigtes Königreich" }, extract: "united-kingdom" },
];
