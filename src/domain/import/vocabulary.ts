// The words of headers and titles, without accents, in English, German, Spanish and French.
import { createWordSet } from '@/domain/parser/readers/word-set';

export const DATE_WORDS = createWordSet(
	'date datetime timestamp epoch unix datum messdatum zeitpunkt zeitstempel fecha horodateur dato tarih paivamaara дата 日時 日付 日期',
);
/** The date of the measurement itself. */
export const MEASUREMENT_WORDS = createWordSet(
	'measured measurement taken tested sampled collected drawn weighed observed gemessen messung messdatum medicion medida mesure releve',
);
/** The date on which a row or a file was written. */
export const RECORD_WORDS = createWordSet(
	'added created creation entered inserted imported import submitted saved synced sync uploaded upload modified updated edited changed reported exported export printed generated erfasst erfassung eingetragen eingegeben erstellt angelegt hinzugefugt geandert exportiert stand creado creacion registrado registro anadido modificado actualizado exportado cree saisi saisie ajoute ajout modifie exporte',
);
/** The date of something other than the entry. */
export const OTHER_DATE_WORDS = createWordSet(
	'birth birthday born dob due next expiry expires expiration roast roasted geboren geburtsdatum nacimiento caducidad naissance',
);
export const END_WORDS = createWordSet(
	'end ended stop finish finished until to ende bis fin hasta',
);
/** A time of day. */
export const CLOCK_WORDS = createWordSet(
	'start started begin from clock uhrzeit startzeit beginn von hora inicio heure debut ora tijdstip 時刻',
);
export const TIME_WORDS = createWordSet('time hour when timestamp zeit tijd tid 时间');
/** These leave open whether "Time" is a time of day. */
export const TIME_QUALIFIER_WORDS = createWordSet(
	'of day local utc gmt reading test sample log entry logged recorded hh mm 24h',
);
/** A length of time. */
export const DURATION_WORDS = createWordSet(
	'duration elapsed moving total chip gun net finish length minutes mins hours slept asleep spent dauer laufzeit fahrzeit duracion tiempo duree temps tempo',
);
/** Columns and titles of a log whose "Time" is a result. */
export const RACE_WORDS = createWordSet(
	'race races parkrun 5k 10k trial event course pb pace split lap laps lengths stroke plank puzzle sudoku crossword crosswords difficulty solved attempt wod wettkampf lauf bahnen carrera ritmo allure',
);
export const RANK_WORDS = createWordSet('position pos place rank platz puesto classement');
export const DISTANCE_WORDS = createWordSet(
	'distance dist km kilometres kilometers miles metres meters yards strecke distanz distancia afstand',
);
export const RATE_WORDS = createWordSet('pace split lap rate speed per pro por par ritmo allure');
export const AVERAGE_WORDS = createWordSet(
	'avg average ave mean ø durchschnitt durchschnittliche schnitt mittel mittelwert media medio promedio moy moyen moyenne gemiddelde 平均',
);
export const EXTREME_WORDS = createWordSet(
	'max maximum maximale maxima maximo min minimum minimale minima minimo peak best fastest highest lowest high low top resting goal target planned',
);
export const SUMMARY_WORDS = createWordSet(
	'total totals subtotal totaal totale sum summa summe soma suma gesamt average avg mean ø mittelwert durchschnitt moyenne promedio gemiddelde 合計 平均',
);

/** With one row per value, these head the values; the second set also occurs in other logs. */
export const VALUE_WORDS = createWordSet('value val wert messwert valor valeur valore waarde');
export const READING_WORDS = createWordSet(
	'result reading measurement amount quantity qty state ergebnis stand menge resultado lectura cantidad resultat quantite',
);
/** With one row per value, these head the names; the second set also occurs in other logs. */
export const METRIC_WORDS = createWordSet(
	'metric measure measurement parameter variable test marker biomarker analyte indicator tracker attribute entity messung messgroße messgrosse metrica medida parametro prueba mesure parametre analyse',
);
export const KIND_WORDS = createWordSet(
	'type kind name key item field habit sensor meter typ art zahler tipo nombre nom',
);
